/** A phone's keyboard and screen reader go by where things are drawn, so lists need nothing more. */
export const ListCell = undefined;
export const InvertedListCell = undefined;

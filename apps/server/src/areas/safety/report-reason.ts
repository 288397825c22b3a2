export const reasonContext = (reportId: string) => `report reason:${reportId}`;

import { foldForSearch, licenceCoverage, PAGE_LIMITS } from '@therapist-finder/contract';

import { notFound, pageByOffset } from '../state';

export function directory(state) {
  const therapists = () =>
    [...state.profiles.values()]
      .filter(({ therapist }) => therapist)
      .map(({ id, display_name, therapist }) => ({ ...therapist, id, display_name }));

  return {
    routes: {
      listTherapists({ query }) {
        const { specialty = [], language, format, accepting, region, q = '', cursor } = query;
        const words = foldForSearch(q).split(' ');
        const name = (therapist) => foldForSearch(therapist.display_name);
        const licence = ({ licensed_in }) =>
          region
            ? ['covered', 'partly', 'unstated'].indexOf(licenceCoverage(licensed_in, region))
            : 0;
        const overlap = (therapist) =>
          specialty.filter((wanted) => therapist.specialties.includes(wanted)).length;

        const matches = therapists()
          .filter(
            (therapist) =>
              therapist.listed &&
              licence(therapist) >= 0 &&
              (specialty.length === 0 || overlap(therapist) > 0) &&
              (!language || therapist.languages.includes(language)) &&
              (!format || therapist.format.includes(format)) &&
              (accepting === undefined || therapist.accepting === accepting) &&
              words.every((word) => name(therapist).includes(word)),
          )
          .sort(
            (a, b) =>
              licence(a) - licence(b) || b.accepting - a.accepting || overlap(b) - overlap(a),
          );
        return pageByOffset(matches, cursor, PAGE_LIMITS.therapists);
      },

      getTherapist({ caller, params: { id } }) {
        const therapist = therapists().find((candidate) => candidate.id === id);
        const isKnown = state.connections.some(
          ({ client_id, therapist_id }) => client_id === caller.id && therapist_id === id,
        );
        if (!therapist || !(therapist.listed || isKnown)) throw notFound();
        return therapist;
      },
    },
  };
}

import { foldForSearch, isListed, PAGE_LIMITS } from '@therapist-finder/contract';

import { notFound, pageByOffset } from '../state';

export function directory(state) {
  const therapists = () =>
    [...state.profiles.values()]
      .filter(({ therapist }) => therapist)
      .map(({ id, display_name, therapist }) => ({ ...therapist, id, display_name }));

  return {
    routes: {
      listTherapists({ query }) {
        const { specialty = [], language, format, accepting, q = '', cursor } = query;
        const words = foldForSearch(q).split(' ');
        const name = (therapist) => foldForSearch(therapist.display_name);
        const overlap = (therapist) =>
          specialty.filter((wanted) => therapist.specialties.includes(wanted)).length;

        const matches = therapists()
          .filter(
            (therapist) =>
              isListed(therapist) &&
              (specialty.length === 0 || overlap(therapist) > 0) &&
              (!language || therapist.languages.includes(language)) &&
              (!format || therapist.format.includes(format)) &&
              (accepting === undefined || therapist.accepting === accepting) &&
              words.every((word) => name(therapist).includes(word)),
          )
          .sort((a, b) => overlap(b) - overlap(a) || name(a).localeCompare(name(b)));
        return pageByOffset(matches, cursor, PAGE_LIMITS.therapists);
      },

      getTherapist({ caller, params: { id } }) {
        const therapist = therapists().find((candidate) => candidate.id === id);
        const isKnown = state.connections.some(
          ({ client_id, therapist_id }) => client_id === caller.id && therapist_id === id,
        );
        if (!therapist || !(isListed(therapist) || isKnown)) throw notFound();
        return therapist;
      },
    },
  };
}

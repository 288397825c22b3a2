import { sampleContent } from '../../support/sample-content';

export function content(state) {
  /** A test may replace or add to these. */
  state.content = Object.values(sampleContent);

  return {
    routes: {
      listContent: () => ({ items: state.content.filter((item) => item.published), next: null }),
    },
  };
}

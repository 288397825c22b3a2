import { serverBundle } from '../build/server';
import { buildIfChanged } from '../build/step';
import { webBuild } from '../build/web';

export async function build() {
  await buildIfChanged(serverBundle);
  await buildIfChanged(webBuild);
}

/** `npm run build`, or `npm run build -- server` for the server alone. */
export async function main([only]: string[]) {
  await (only === 'server' ? buildIfChanged(serverBundle) : build());
}

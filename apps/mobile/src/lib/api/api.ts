import type { RouteInput, RouteName, RouteReply } from '@therapist-finder/contract';

type Arguments<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? []
  : [input: RouteInput<Name>];

/** The server, one method a route. A call rejects with a `Refusal` or with `Unreachable`. */
export type Api = {
  [Name in RouteName]: (...input: Arguments<Name>) => Promise<RouteReply<Name>>;
};

/** No reply came. The server may or may not have acted on the call. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor() {
    super('We couldn’t reach the server. Check your connection and try again.');
  }
}

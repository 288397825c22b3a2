import { shallow } from 'zustand/vanilla/shallow';

import type { Layer } from './layer';
import type { Layers } from './layers';
import type { LockScreenInfo } from './media-player';
import { mainItemsOf, subtitleOf, titleOf, type Selection } from './selection';

/** Turns a catalog path into an address that the lock screen can load, if there is one. */
export type FindCover = (path: string) => Promise<string | undefined>;

/**
 * One layer's player holds the lock-screen controls, and with them Android's foreground service.
 * That service may not start again while the phone is locked, so the controls then never move.
 */
export class LockScreen {
  private owner: Layer | null = null;
  private shown: LockScreenInfo | null = null;
  private cover: { path: string | null; uri?: string } = { path: null };

  constructor(private readonly findCover: FindCover) {}

  update(layers: Layers, selection: Selection, canMove: boolean): void {
    const current = this.owner && layers.all.includes(this.owner) ? this.owner : null;
    const owner = (canMove ? null : current) ?? layers.live[0] ?? null;
    if (owner !== this.owner) {
      current?.player.showOnLockScreen(null);
      this.owner = owner;
      this.shown = null;
    }
    if (!owner) return;
    this.loadCover(mainItemsOf(selection)[0]?.cover_url ?? null);
    this.show({
      title: titleOf(selection),
      subtitle: subtitleOf(selection),
      coverUri: this.cover.uri,
      seekable: !owner.item.loop,
    });
  }

  private show(info: LockScreenInfo): void {
    if (shallow(info, this.shown)) return;
    this.shown = info;
    this.owner?.player.showOnLockScreen(info);
  }

  private loadCover(path: string | null): void {
    // It is looked for afresh at each claim, since the system may have cleared the file.
    if (path === this.cover.path && this.shown) return;
    const cover: typeof this.cover = (this.cover = { path });
    if (!path) return;
    this.findCover(path).then(
      (uri) => {
        cover.uri = uri;
        if (cover === this.cover && this.shown) this.show({ ...this.shown, coverUri: uri });
      },
      () => undefined,
    );
  }
}

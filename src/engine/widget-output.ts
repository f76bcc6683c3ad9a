import type { Snapshot } from '../core/widget/snapshot';
import type { WidgetPort } from './ports';

/** Publishes only what is new, since iOS allows a widget only so many reloads a day. */
export class WidgetOutput {
  private readonly port: WidgetPort;
  private published: string | null = null;

  constructor(port: WidgetPort) {
    this.port = port;
  }

  /** For when the widget may be left showing something else, as after a failure. */
  forget(): void {
    this.published = null;
  }

  async publish(take: (mostItems?: number) => Snapshot | null): Promise<void> {
    const snapshot = take();
    const content = JSON.stringify({ ...snapshot, updatedAt: 0 });
    if (content === this.published) return;
    this.forget();
    await this.port.publish(snapshot, take);
    this.published = content;
  }
}

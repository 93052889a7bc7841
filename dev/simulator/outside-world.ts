import { createAtom } from '@xstate/store';
import type { FeedbackSender } from '../../src/feedback/feedback.ts';
import { createHttpFeedbackSender } from '../../src/feedback/http-sender.ts';
import type { HttpFetch } from '../../src/http.ts';
import { createSources } from '../../src/sources/create-sources.ts';
import type { RoadDataSource } from '../../src/sources/road-data-source.ts';
import { addressesAt, LocalProviders } from '../providers/local-providers.ts';
import { BrowserNetwork } from '../stand-ins/browser-network.ts';
import { MemoryFeedbackSender } from '../stand-ins/memory-feedback-sender.ts';
import type { SimulatedPhone } from '../stand-ins/simulated-phone.ts';
import { recordsOf, type StagedHazard } from '../world/staged-hazard.ts';
import { devSettings } from './dev-settings.ts';

const REFUSING = new LocalProviders();
REFUSING.faults = { all: 'badKey' };

/** The services that the app talks to. Its own adapters do the talking, so every request is the true one. */
export class OutsideWorld {
  readonly network: BrowserNetwork;
  readonly sources: RoadDataSource[];
  readonly feedbackSender: FeedbackSender;
  readonly keyRefused = createAtom(false);
  private readonly providers = new LocalProviders();
  private readonly phone: SimulatedPhone;
  private readonly hazards: () => StagedHazard[];

  constructor(phone: SimulatedPhone, hazards: () => StagedHazard[]) {
    const { trafikverketKey = 'invented-key', trafikverketUrl } = devSettings;
    this.phone = phone;
    this.hazards = hazards;
    this.network = new BrowserNetwork({ clock: phone.clock, online: phone.online, secret: trafikverketKey });
    this.sources = createSources({ fetch: this.network.to(this.roadData), trafikverketKey, trafikverketUrl });
    this.feedbackSender = this.createFeedbackSender();
  }

  private readonly roadData: HttpFetch = (url, request) => {
    const { providers } = this;
    // Trafikverket is the only provider that is asked by POST.
    if (request.method !== 'POST') return providers.fetch(url, request);
    const { trafikverketUrl } = addressesAt(location.origin);
    if (this.keyRefused.get()) return REFUSING.fetch(trafikverketUrl, request);
    // Trafikverket's own address answers web pages. The dev server relays to any other.
    if (devSettings.trafikverketKey)
      return fetch(devSettings.trafikverketUrl ? '/trafikverket' : url, request);
    Object.assign(providers.records, recordsOf(this.hazards(), this.phone.clock.nowMs()));
    return providers.fetch(trafikverketUrl, request);
  };

  private createFeedbackSender(): FeedbackSender {
    if (devSettings.hasFeedbackServer) {
      return createHttpFeedbackSender({
        url: `${location.origin}/feedback`,
        fetch: this.network.to(fetch),
      });
    }
    const memory = new MemoryFeedbackSender();
    return createHttpFeedbackSender({
      url: `https://${memory.host}/feedback`,
      fetch: this.network.to((_url, { body = '' }) => memory.send(body).then(() => new Response())),
    });
  }
}

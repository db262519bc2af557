import type { BrowserContext, Page } from '@playwright/test';

const ENERGY_WINDOW_MS = 1200;

declare global {
  interface Window {
    observedMedia: {
      connections: RTCPeerConnection[];
      microphoneTracks: MediaStreamTrack[];
      audioElements: HTMLAudioElement[];
    };
  }
}

/** Records the media objects that the pages of `context` create, and changes none of them. */
export async function observeMedia(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const observed: Window['observedMedia'] = {
      connections: [],
      microphoneTracks: [],
      audioElements: [],
    };
    window.observedMedia = observed;

    function recordInstances<Class extends new () => object>(target: Class, instances: object[]) {
      return new Proxy(target, {
        construct(_target, parameters) {
          const instance = Reflect.construct(target, parameters) as object;
          instances.push(instance);
          return instance;
        },
      });
    }
    window.RTCPeerConnection = recordInstances(RTCPeerConnection, observed.connections);
    window.Audio = recordInstances(Audio, observed.audioElements);

    // A blank page is not a secure context.
    if (isSecureContext) {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async constraints => {
        const stream = await getUserMedia(constraints);
        observed.microphoneTracks.push(...stream.getAudioTracks());
        return stream;
      };
    }
  });
}

/**
 * Returns the audio energy that each connected peer delivers during one period of the fake
 * microphone's beep. A beep gives more than 0.001, and a muted peer less than 0.000001.
 */
export function measureReceivedEnergy(page: Page): Promise<number[]> {
  return page.evaluate(windowMs => {
    async function getTotalEnergy(connection: RTCPeerConnection): Promise<number> {
      const reports = [...(await connection.getStats()).values()];
      return reports.find(report => report.type === 'inbound-rtp')?.totalAudioEnergy ?? 0;
    }
    return Promise.all(
      window.observedMedia.connections
        .filter(connection => connection.connectionState === 'connected')
        .map(async connection => {
          const initialEnergy = await getTotalEnergy(connection);
          await new Promise(resolve => setTimeout(resolve, windowMs));
          return (await getTotalEnergy(connection)) - initialEnergy;
        })
    );
  }, ENERGY_WINDOW_MS);
}

export function isMicrophoneLive(page: Page): Promise<boolean> {
  return page.evaluate(() =>
    window.observedMedia.microphoneTracks.some(track => track.readyState === 'live')
  );
}

/** Returns the state of each voice message that the page has started to play, oldest first. */
export function getPlaybacks(page: Page) {
  return page.evaluate(() =>
    window.observedMedia.audioElements
      .filter(audio => audio.src)
      .map(audio => ({
        positionMs: audio.currentTime * 1000,
        speed: audio.playbackRate,
        isPaused: audio.paused,
        hasEnded: audio.ended,
      }))
  );
}

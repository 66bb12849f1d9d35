// Models how the OS hands links, shared content and app icon actions to the app.
import type { Action } from 'expo-quick-actions';
import type { SharePayload } from 'expo-sharing';

class EntrySource {
  url: string | null = null;
  sharedPayloads: SharePayload[] = [];
  launchAction: Action | undefined = undefined;
  emitUrlEvent = () => {};
  emitQuickAction = (_action: Action) => {};

  resetState() {
    Object.assign(this, new EntrySource());
  }

  openUrl(url: string) {
    this.url = url;
    this.emitUrlEvent();
  }
}

export const entrySource = new EntrySource();

export const expoLinking = {
  openURL: jest.fn(),
  getLinkingURL: () => entrySource.url,
  clearInitialURL: () => void (entrySource.url = null),
  addEventListener: (_type: 'url', listener: () => void) => (entrySource.emitUrlEvent = listener),
};

export const expoSharing = {
  getSharedPayloads: () => entrySource.sharedPayloads,
  clearSharedPayloads: () => void (entrySource.sharedPayloads = []),
};

export const expoQuickActions = {
  __esModule: true,
  get initial() {
    return entrySource.launchAction;
  },
  addListener: (listener: (action: Action) => void) => (entrySource.emitQuickAction = listener),
};

import type { System } from '../../src/services/system';

export class FakeSystem implements System {
  openUrl = jest.fn(async (_url: string) => {});
  openSettings = jest.fn(async () => {});
  reloadApp = jest.fn(async () => {});
  hideSplashScreen = jest.fn();
  setColorScheme = jest.fn();
  setRootBackgroundColor = jest.fn();
  private readonly listeners = new Set<() => void>();

  subscribeToForeground = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitForeground() {
    this.listeners.forEach((listener) => listener());
  }
}

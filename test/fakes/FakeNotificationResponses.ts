import type { NotificationResponse, NotificationResponses } from '../../src/services/notifications';

type Listener = (response: NotificationResponse) => void;

export class FakeNotificationResponses implements NotificationResponses {
  private listener: Listener | null = null;
  private launchResponse: NotificationResponse | null = null;

  /** A response that is emitted before the app subscribes stands for a cold start. */
  emit(response: NotificationResponse) {
    if (this.listener) {
      this.listener(response);
    } else {
      this.launchResponse = response;
    }
  }

  subscribe(listener: Listener) {
    this.listener = listener;
    const { launchResponse } = this;
    this.launchResponse = null;
    if (launchResponse) {
      listener(launchResponse);
    }
    return () => {
      this.listener = null;
    };
  }
}

import type { Permissions } from '@/services/permissions/permissions';

export class FakePermissions implements Permissions {
  isMicrophoneGranted = true;
  microphoneRequestCount = 0;
  settingsOpenCount = 0;

  async requestMicrophone(): Promise<boolean> {
    this.microphoneRequestCount += 1;
    return this.isMicrophoneGranted;
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }
}

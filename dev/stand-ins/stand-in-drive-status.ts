import type { DriveDirectory } from '@/lib/services/drive-directory';

import type { StandInOptionsStore } from './stand-in-options';

interface StandInDriveStatus extends Pick<DriveDirectory, 'getStatus' | 'connectDrive'> {
  /** Every file operation calls it, so they all reject while the drive is not available. */
  assertAvailable(): void;
}

export function createStandInDriveStatus(options: StandInOptionsStore): StandInDriveStatus {
  return {
    getStatus: async () => options.getState().driveStatus,
    async connectDrive() {
      if (options.getState().driveStatus === 'notConnected') {
        options.setState({ driveStatus: 'available' });
      }
      return options.getState().driveStatus;
    },
    assertAvailable() {
      const { driveStatus } = options.getState();
      if (driveStatus !== 'available') throw new Error(`driveStatus is ${driveStatus}`);
    },
  };
}

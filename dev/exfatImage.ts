import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

function runCommand(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: 'utf8', stdio: 'pipe' }).trim();
}

/** A new exFAT image in `directory`, mounted through FUSE until `unmount` is called. Needs root. */
export class ExfatImage {
  readonly mountDirectory: string;
  private readonly imagePath: string;
  private isMounted = false;

  constructor(directory: string, sizeInMebibytes: number) {
    this.imagePath = path.join(directory, 'exfat.img');
    this.mountDirectory = path.join(directory, 'mount');
    mkdirSync(this.mountDirectory);
    runCommand('truncate', '--size', `${sizeInMebibytes}M`, this.imagePath);
    runCommand('mkfs.exfat', this.imagePath);
    this.mount();
  }

  /** Unmounts, runs fsck and mounts again, so that later reads come from the image and not from a cache. */
  checkAndRemount(): string {
    this.unmount();
    const report = runCommand('fsck.exfat', '-n', this.imagePath);
    this.mount();
    return report;
  }

  unmount(): void {
    if (!this.isMounted) return;
    runCommand('umount', this.mountDirectory);
    this.isMounted = false;
  }

  private mount(): void {
    const loopDevice = runCommand('losetup', '--find', '--show', this.imagePath);
    try {
      runCommand('mount.exfat-fuse', loopDevice, this.mountDirectory);
      this.isMounted = true;
    } finally {
      // A device that is in use is detached when its last user closes it.
      runCommand('losetup', '--detach', loopDevice);
    }
  }
}

import { seedDemoData } from '../../dev/demo-data/seed-demo-data.js';
import { DataSnapshot } from '../support/data-snapshot.js';
import type { TestServer } from '../support/test-server.js';

/** Seeds the demo data once, and restores a copy after that: encoding its images takes seconds. */
export class DemoSnapshot {
  private isSeeded = false;
  private readonly snapshot: DataSnapshot;

  constructor(private readonly server: TestServer) {
    this.snapshot = new DataSnapshot(server);
  }

  /** Requires an empty database and upload directory. */
  async loadDemoData() {
    if (this.isSeeded) {
      await this.snapshot.restoreSnapshot();
    } else {
      await seedDemoData(this.server.app);
      await this.snapshot.saveSnapshot();
      this.isSeeded = true;
    }
  }

  removeFiles() {
    return this.snapshot.removeFiles();
  }
}

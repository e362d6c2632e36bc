import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = mkdtempSync(join(tmpdir(), 'shift-clock-'));

export const removeScratch = () => rmSync(root, { recursive: true, force: true, maxRetries: 3 });
process.on('exit', removeScratch);

/** A new empty folder, removed when the process ends. */
export const scratchDir = () => mkdtempSync(join(root, 'dir-'));

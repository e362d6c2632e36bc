// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { expo } from './expo.js';

// Hermes ships no compiler for Linux on Arm.
const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones', ...format]);

import { expo } from './lib/expo';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await expo(['export', '-p', 'android', '-p', 'ios', '--output-dir', '.expo/phone-export', ...bytecode]);

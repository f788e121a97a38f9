// npm runs this before it packs, also for an install from a git URL, and after every install in a checkout.
import { resolve } from 'node:path';
import { launch } from './launcher/launch.js';
import { root } from './launcher/places.js';

const { npm_command: command, npm_config_local_prefix: installedInto = root } = process.env;
const isPacking = command === 'pack' || command === 'publish' || resolve(installedInto) !== resolve(root);
if (isPacking) launch('build', []);

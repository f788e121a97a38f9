#!/usr/bin/env node
import { launch } from './launcher/launch.js';

await launch('cli', process.argv.slice(2));

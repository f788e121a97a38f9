#!/usr/bin/env node
import { launch } from './launcher/launch.js';

launch('cli', process.argv.slice(2));

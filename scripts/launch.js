// The way into every npm command. It runs on any Node 20 with no package installed.
import { launch } from './launcher/launch.js';

const [task, ...args] = process.argv.slice(2);
launch(task, args);

export { sendMessage } from './send';
export { shareWithChats } from './share';

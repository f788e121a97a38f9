export { sendMessage } from './send';
export { shareWithChats } from './share';
export { MessageInput } from './input/message-input';
export { MessageList } from './room/message-list';

import { defineJob } from '../../core/queue/job.ts';

export const carryJob = defineJob<{ conversationId: string; messageId: string }>('chat.carry');

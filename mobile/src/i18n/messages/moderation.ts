import { defineMessages } from '../defineMessages';

export const moderation = defineMessages({}, {});

import { defineMessages } from '../defineMessages';

export const conversations = defineMessages({}, {});

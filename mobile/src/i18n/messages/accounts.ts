import { defineMessages } from '../defineMessages';

export const accounts = defineMessages({}, {});

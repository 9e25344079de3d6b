import { defineMessages } from '../defineMessages';

export const lifePosts = defineMessages({}, {});

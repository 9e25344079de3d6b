import { defineMessages } from '../defineMessages';

export const photos = defineMessages({}, {});

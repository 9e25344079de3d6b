import type { Locale } from '@streamside/domain/fields';

import { accounts } from './messages/accounts';
import { activity } from './messages/activity';
import { alerts } from './messages/alerts';
import { auth } from './messages/auth';
import { comments } from './messages/comments';
import { common } from './messages/common';
import { composer } from './messages/composer';
import { conversations } from './messages/conversations';
import { dates } from './messages/dates';
import { errors } from './messages/errors';
import { feed } from './messages/feed';
import { groups } from './messages/groups';
import { journal } from './messages/journal';
import { lifePosts } from './messages/lifePosts';
import { moderation } from './messages/moderation';
import { notes } from './messages/notes';
import { notifications } from './messages/notifications';
import { photos } from './messages/photos';
import { policies } from './messages/policies';
import { posts } from './messages/posts';
import { profiles } from './messages/profiles';
import { reactions } from './messages/reactions';
import { scripture } from './messages/scripture';
import { settings } from './messages/settings';
import { setup } from './messages/setup';

const AREAS = {
  accounts,
  activity,
  alerts,
  auth,
  comments,
  common,
  composer,
  conversations,
  dates,
  errors,
  feed,
  groups,
  journal,
  lifePosts,
  moderation,
  notes,
  notifications,
  photos,
  policies,
  posts,
  profiles,
  reactions,
  scripture,
  settings,
  setup,
};

type Resource<Language extends Locale> = {
  [Area in keyof typeof AREAS]: (typeof AREAS)[Area][Language];
};

function selectLanguage<Language extends Locale>(locale: Language): Resource<Language> {
  const entries = Object.entries(AREAS).map(([area, messages]) => [area, messages[locale]]);
  return Object.fromEntries(entries) as Resource<Language>;
}

export const en = selectLanguage('en');
export const ko = selectLanguage('ko');

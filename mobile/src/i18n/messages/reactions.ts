import { defineMessages } from '../defineMessages';

export const reactions = defineMessages(
  {
    title: 'Reactions',
    types: { amen: 'Amen', heart: 'Heart', praying: 'Praying' },
    summary: {
      pair: '{{first}} and {{second}}',
      many_one: '{{first}}, {{second}} and {{count}} other',
      many_other: '{{first}}, {{second}} and {{count}} others',
    },
    showMore: 'Show more',
    offline: 'You’re offline. You can react once you’re connected.',
    notSaved: 'Your reaction wasn’t saved. {{reason}}',
  },
  {
    title: '반응',
    types: { amen: '아멘', heart: '사랑해요', praying: '기도해요' },
    summary: { pair: '{{first}}, {{second}}', many_other: '{{first}}, {{second}} 외 {{count}}명' },
    showMore: '더 보기',
    offline: '지금은 오프라인이에요. 연결되면 반응을 남길 수 있어요.',
    notSaved: '반응을 남기지 못했어요. {{reason}}',
  },
);

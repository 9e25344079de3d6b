// The app and the public pages show the same texts.

const en = {
  contact: 'Questions or concerns: {{email}}',
  guidelines: {
    title: 'Community Guidelines',
    sections: [
      {
        heading: 'What’s shared stays in the group',
        body: 'People trust you with their prayers and struggles. Don’t copy, screenshot or retell them without asking.',
      },
      {
        heading: 'Speak with grace',
        body: 'Harassment, threats, hate, and sexual or violent content are not tolerated. Disagree gently, and never shame anyone.',
      },
      {
        heading: 'Be yourself',
        body: 'Use the name your group knows you by. Don’t pose as another person or church, or join a group to recruit its members.',
      },
      {
        heading: 'No selling or soliciting',
        body: 'Don’t advertise, campaign or ask for money. Share only words and photos you have the right to share.',
      },
      {
        heading: 'When something is wrong',
        body: 'You can report any post, comment, message or person, and block anyone. Leaders can remove content and members from their group, and we may suspend or close an account that breaks these guidelines.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we store',
        body: 'Streamside is for people aged 14 or older. We store your sign-in address, name, church and photo; your settings and time zone; and what you write and do here: posts, drafts, notes, highlights, comments, reactions, messages, follows and attendance. These reveal your religious beliefs, so we ask for your consent separately.',
      },
      {
        heading: 'Who can see it',
        body: 'Your personal space, drafts, sermon notes, highlights and activity are visible only to you. A shared post and its comments are visible to members of the groups you chose, and a message to the people in its conversation. Other members can see your name, church and photo.',
      },
      {
        heading: 'How it is used',
        body: 'Only to run Streamside. There are no ads, and nothing is sold. Data is kept on Google Firebase, encrypted in transit and at rest, though not end to end. A copy of content that someone reports goes to our support team and, if it was shared with a group, to its leaders. Crash reports go to Sentry, without your writing or address.',
      },
      {
        heading: 'Your choices',
        body: 'You can export your writing at any time. Deleting your account in Settings withdraws your consent and erases your records.',
      },
    ],
  },
};

const ko: typeof en = {
  contact: '문의: {{email}}',
  guidelines: {
    title: '커뮤니티 가이드라인',
    sections: [
      {
        heading: '나눈 이야기는 그룹 안에서만 간직해 주세요',
        body: '기도 제목과 어려움은 서로를 믿고 꺼낸 이야기예요. 허락 없이 복사하거나 캡처하거나 전하지 말아 주세요.',
      },
      {
        heading: '은혜로 말해 주세요',
        body: '괴롭힘, 위협, 혐오 표현, 성적이거나 폭력적인 내용은 허용하지 않아요. 생각이 달라도 온유하게 말하고, 누구도 정죄하지 말아 주세요.',
      },
      {
        heading: '있는 그대로 함께해 주세요',
        body: '그룹에서 불리는 이름을 써 주세요. 다른 사람이나 교회를 사칭하거나, 포섭할 목적으로 그룹에 들어오면 안 돼요.',
      },
      {
        heading: '광고와 금전 요구는 안 돼요',
        body: '광고, 선거 운동, 금전 요구는 하지 말아 주세요. 나눌 권리가 있는 글과 사진만 올려 주세요.',
      },
      {
        heading: '문제가 있을 때',
        body: '글, 댓글, 메시지, 사용자를 신고할 수 있고 누구든 차단할 수 있어요. 리더는 그룹에서 글을 내리거나 멤버를 내보낼 수 있고, 가이드라인을 어긴 계정은 이용이 중지될 수 있어요.',
      },
    ],
  },
  privacy: {
    title: '개인정보 처리방침',
    sections: [
      {
        heading: '보관하는 정보',
        body: '시냇가는 만 14세 이상만 쓸 수 있어요. 로그인 주소, 이름, 교회, 프로필 사진, 설정과 시간대, 그리고 글, 임시 저장 글, 설교 노트, 형광펜, 댓글, 반응, 메시지, 팔로우, 출석 기록을 보관해요. 종교적 신념이 드러나는 민감정보라서 따로 동의를 받아요.',
      },
      {
        heading: '볼 수 있는 사람',
        body: '나만의 공간, 임시 저장 글, 설교 노트, 형광펜, 활동 기록은 나만 볼 수 있어요. 나눈 글과 댓글은 내가 고른 그룹의 멤버가, 메시지는 그 대화에 있는 사람이 볼 수 있어요. 이름, 교회, 프로필 사진은 다른 사용자에게 보여요.',
      },
      {
        heading: '정보를 쓰는 방법',
        body: '시냇가를 제공하는 데에만 써요. 광고가 없고 정보를 팔지 않아요. 정보는 Google Firebase에 보관하며 전송하고 저장할 때 암호화하지만 종단 간 암호화는 아니에요. 신고된 내용의 사본은 운영팀에, 그룹에 나눈 내용이면 그 그룹의 리더에게도 전달돼요. 오류 보고는 글과 주소를 빼고 Sentry로 보내요.',
      },
      {
        heading: '나의 권리',
        body: '내가 쓴 글은 언제든 내보낼 수 있어요. 설정에서 탈퇴하면 동의가 철회되고 기록이 지워져요.',
      },
    ],
  },
};

export const policies = { en, ko };

export const DELETION_EFFECTS = {
  en: {
    records: 'Your posts, drafts, sermon notes, highlights, photos and streak are erased.',
    comments: 'Your comments, reactions and messages are erased. Chats show “Deleted user”.',
    groups:
      'A group that only you lead passes to its longest-standing member. One with nobody else is deleted.',
  },
  ko: {
    records: '내 글, 임시 저장 글, 설교 노트, 형광펜, 사진, 출석 기록이 지워져요.',
    comments: '내 댓글, 반응, 메시지가 지워지고 대화에는 ‘탈퇴한 사용자’로 표시돼요.',
    groups:
      '나 혼자 리더인 그룹은 가장 오래된 멤버가 리더가 돼요. 다른 멤버가 없는 그룹은 삭제돼요.',
  },
};

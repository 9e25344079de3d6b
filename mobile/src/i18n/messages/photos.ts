import { defineMessages } from '../defineMessages';

export const photos = defineMessages(
  {
    title: 'Photos',
    countOfTotal: '{{number}} of {{total}}',
    count_one: '{{count}} photo',
    count_other: '{{count}} photos',
    add: 'Add',
    editShort: 'Edit',
    addPhotos: 'Add photos',
    preparing: 'Preparing photo',
    open: 'Open photo {{number}} of {{total}}',
    edit: 'Edit photo {{number}}',
    remove: 'Remove photo {{number}}',
    chooseFromLibrary: 'Choose from library',
    takePhoto: 'Take a photo',
    limitReached: 'A post can have up to {{maxCount}} photos. Remove one to add another.',
    tooManyPicked_one: 'There was room for 1 photo, so only the first was added.',
    tooManyPicked_other:
      'There was room for {{count}} photos, so only the first {{count}} were added.',
    unreadable: 'That image couldn’t be opened. Try another one.',
    loading: 'Loading photo',
    loadFailed: 'Photo didn’t load',
    missing: {
      title: 'A photo is no longer available',
      inDrafts: 'It was deleted before it could be sent. The rest of your post is in your drafts.',
      edited: 'It was deleted before it could be sent. Your other changes are kept.',
    },
    permission: {
      library: {
        title: 'Allow access to your photos',
        message:
          'Streamside needs access to add the photos you choose, and uses no others. You can allow it in Settings, or take a photo instead.',
      },
      camera: {
        title: 'Allow access to the camera',
        message:
          'Streamside uses the camera only when you take a photo to share. You can allow it in Settings, or choose a photo from your library instead.',
      },
      openSettings: 'Open Settings',
      notNow: 'Not now',
    },
    viewer: {
      previous: 'Previous photo',
      next: 'Next photo',
      fullSizeFailed: 'The full-size photo didn’t load',
    },
    editor: {
      title: 'Edit photo',
      cropArea: 'Crop area',
      cropHint: 'Drag to move it, or drag a corner to resize it',
      free: 'Free',
      brightness: 'Brightness',
      rotate: 'Rotate',
      reset: 'Reset',
      discardChanges: 'Discard your changes?',
      keepEditing: 'Keep editing',
    },
    avatar: {
      add: 'Add a photo',
      change: 'Change photo',
      remove: 'Remove photo',
      saved: 'Profile photo updated',
      removed: 'Profile photo removed',
    },
  },
  {
    title: '사진',
    countOfTotal: '{{number}} / {{total}}',
    count_other: '사진 {{count}}장',
    add: '추가',
    editShort: '편집',
    addPhotos: '사진 추가',
    preparing: '사진 준비 중',
    open: '사진 {{total}}장 중 {{number}}번째 열기',
    edit: '{{number}}번째 사진 편집',
    remove: '{{number}}번째 사진 빼기',
    chooseFromLibrary: '앨범에서 고르기',
    takePhoto: '사진 찍기',
    limitReached: '사진은 {{maxCount}}장까지 올릴 수 있어요. 더 넣으려면 한 장을 빼 주세요.',
    tooManyPicked_other: '{{count}}장만 넣을 수 있어서 앞의 {{count}}장만 담았어요.',
    unreadable: '열 수 없는 이미지예요. 다른 사진을 골라 주세요.',
    loading: '사진 불러오는 중',
    loadFailed: '사진을 못 불러왔어요',
    missing: {
      title: '찾을 수 없는 사진이 있어요',
      inDrafts: '올리기 전에 삭제된 사진이에요. 나머지 내용은 임시 저장 글에 있어요.',
      edited: '올리기 전에 삭제된 사진이에요. 고친 다른 내용은 그대로 있어요.',
    },
    permission: {
      library: {
        title: '사진 접근을 허용해 주세요',
        message:
          '고르신 사진을 올리려면 접근 권한이 필요해요. 다른 사진은 사용하지 않아요. 설정에서 허용하거나 카메라로 찍어 올릴 수 있어요.',
      },
      camera: {
        title: '카메라 사용을 허용해 주세요',
        message:
          '나눌 사진을 찍을 때만 카메라를 사용해요. 설정에서 허용하거나 앨범에서 사진을 고를 수 있어요.',
      },
      openSettings: '설정 열기',
      notNow: '나중에',
    },
    viewer: {
      previous: '이전 사진',
      next: '다음 사진',
      fullSizeFailed: '원본 사진을 불러오지 못했어요',
    },
    editor: {
      title: '사진 편집',
      cropArea: '자를 영역',
      cropHint: '끌어서 옮기고, 모서리를 끌어서 크기를 바꿔요',
      free: '자유',
      brightness: '밝기',
      rotate: '회전',
      reset: '초기화',
      discardChanges: '편집한 내용을 버릴까요?',
      keepEditing: '계속 편집하기',
    },
    avatar: {
      add: '사진 추가',
      change: '사진 바꾸기',
      remove: '사진 지우기',
      saved: '프로필 사진을 바꿨어요',
      removed: '프로필 사진을 지웠어요',
    },
  },
);

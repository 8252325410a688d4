/** Iconoir icons, imported one by one as SVG markup so that only these are bundled. */
import airplane from 'iconoir/icons/regular/airplane.svg';
import alignLeft from 'iconoir/icons/regular/align-left.svg';
import arrowRight from 'iconoir/icons/regular/arrow-right.svg';
import arrowUpRight from 'iconoir/icons/regular/arrow-up-right.svg';
import arrowUp from 'iconoir/icons/regular/arrow-up.svg';
import attachment from 'iconoir/icons/regular/attachment.svg';
import bank from 'iconoir/icons/regular/bank.svg';
import bell from 'iconoir/icons/regular/bell.svg';
import bug from 'iconoir/icons/regular/bug.svg';
import building from 'iconoir/icons/regular/building.svg';
import calendarPlus from 'iconoir/icons/regular/calendar-plus.svg';
import calendar from 'iconoir/icons/regular/calendar.svg';
import camera from 'iconoir/icons/regular/camera.svg';
import chatBubble from 'iconoir/icons/regular/chat-bubble.svg';
import chatLines from 'iconoir/icons/regular/chat-lines.svg';
import checkCircle from 'iconoir/icons/regular/check-circle.svg';
import check from 'iconoir/icons/regular/check.svg';
import clockRotateRight from 'iconoir/icons/regular/clock-rotate-right.svg';
import clock from 'iconoir/icons/regular/clock.svg';
import coins from 'iconoir/icons/regular/coins.svg';
import copy from 'iconoir/icons/regular/copy.svg';
import cutlery from 'iconoir/icons/regular/cutlery.svg';
import editPencil from 'iconoir/icons/regular/edit-pencil.svg';
import expand from 'iconoir/icons/regular/expand.svg';
import eyeClosed from 'iconoir/icons/regular/eye-closed.svg';
import eye from 'iconoir/icons/regular/eye.svg';
import flashOff from 'iconoir/icons/regular/flash-off.svg';
import flash from 'iconoir/icons/regular/flash.svg';
import globe from 'iconoir/icons/regular/globe.svg';
import group from 'iconoir/icons/regular/group.svg';
import halfMoon from 'iconoir/icons/regular/half-moon.svg';
import hashtag from 'iconoir/icons/regular/hashtag.svg';
import helpCircle from 'iconoir/icons/regular/help-circle.svg';
import homeSimpleDoor from 'iconoir/icons/regular/home-simple-door.svg';
import hourglass from 'iconoir/icons/regular/hourglass.svg';
import infinite from 'iconoir/icons/regular/infinite.svg';
import infoCircle from 'iconoir/icons/regular/info-circle.svg';
import journalPage from 'iconoir/icons/regular/journal-page.svg';
import key from 'iconoir/icons/regular/key.svg';
import label from 'iconoir/icons/regular/label.svg';
import link from 'iconoir/icons/regular/link.svg';
import list from 'iconoir/icons/regular/list.svg';
import lock from 'iconoir/icons/regular/lock.svg';
import logIn from 'iconoir/icons/regular/log-in.svg';
import mail from 'iconoir/icons/regular/mail.svg';
import mapPin from 'iconoir/icons/regular/map-pin.svg';
import mediaImage from 'iconoir/icons/regular/media-image.svg';
import microphoneMute from 'iconoir/icons/regular/microphone-mute.svg';
import microphone from 'iconoir/icons/regular/microphone.svg';
import minus from 'iconoir/icons/regular/minus.svg';
import moreHoriz from 'iconoir/icons/regular/more-horiz.svg';
import navArrowDown from 'iconoir/icons/regular/nav-arrow-down.svg';
import navArrowLeft from 'iconoir/icons/regular/nav-arrow-left.svg';
import navArrowRight from 'iconoir/icons/regular/nav-arrow-right.svg';
import navArrowUp from 'iconoir/icons/regular/nav-arrow-up.svg';
import notes from 'iconoir/icons/regular/notes.svg';
import oneFingerSelectHandGesture from 'iconoir/icons/regular/one-finger-select-hand-gesture.svg';
import page from 'iconoir/icons/regular/page.svg';
import percentage from 'iconoir/icons/regular/percentage.svg';
import pharmacyCrossCircle from 'iconoir/icons/regular/pharmacy-cross-circle.svg';
import phone from 'iconoir/icons/regular/phone.svg';
import plus from 'iconoir/icons/regular/plus.svg';
import presentation from 'iconoir/icons/regular/presentation.svg';
import quote from 'iconoir/icons/regular/quote.svg';
import refreshDouble from 'iconoir/icons/regular/refresh-double.svg';
import repeat from 'iconoir/icons/regular/repeat.svg';
import seaAndSun from 'iconoir/icons/regular/sea-and-sun.svg';
import search from 'iconoir/icons/regular/search.svg';
import settings from 'iconoir/icons/regular/settings.svg';
import shareIos from 'iconoir/icons/regular/share-ios.svg';
import shieldAlert from 'iconoir/icons/regular/shield-alert.svg';
import shieldCheck from 'iconoir/icons/regular/shield-check.svg';
import shop from 'iconoir/icons/regular/shop.svg';
import smartphoneDevice from 'iconoir/icons/regular/smartphone-device.svg';
import snowFlake from 'iconoir/icons/regular/snow-flake.svg';
import sofa from 'iconoir/icons/regular/sofa.svg';
import soundHigh from 'iconoir/icons/regular/sound-high.svg';
import soundOff from 'iconoir/icons/regular/sound-off.svg';
import suitcase from 'iconoir/icons/regular/suitcase.svg';
import sunLight from 'iconoir/icons/regular/sun-light.svg';
import table from 'iconoir/icons/regular/table-2-columns.svg';
import taskList from 'iconoir/icons/regular/task-list.svg';
import text from 'iconoir/icons/regular/text.svg';
import train from 'iconoir/icons/regular/train.svg';
import translate from 'iconoir/icons/regular/translate.svg';
import trash from 'iconoir/icons/regular/trash.svg';
import userPlus from 'iconoir/icons/regular/user-plus.svg';
import userSquare from 'iconoir/icons/regular/user-square.svg';
import user from 'iconoir/icons/regular/user.svg';
import voice from 'iconoir/icons/regular/voice.svg';
import wallet from 'iconoir/icons/regular/wallet.svg';
import warningCircle from 'iconoir/icons/regular/warning-circle.svg';
import wifiOff from 'iconoir/icons/regular/wifi-off.svg';
import wifi from 'iconoir/icons/regular/wifi.svg';
import xmarkCircle from 'iconoir/icons/regular/xmark-circle.svg';
import xmark from 'iconoir/icons/regular/xmark.svg';
import zoomIn from 'iconoir/icons/regular/zoom-in.svg';
import mailSolid from 'iconoir/icons/solid/mail.svg';
import phoneSolid from 'iconoir/icons/solid/phone.svg';
import sendDiagonalSolid from 'iconoir/icons/solid/send-diagonal.svg';

export const icons = {
  airplane,
  alignLeft,
  arrowRight,
  arrowUp,
  arrowUpRight,
  attachment,
  bank,
  bell,
  bug,
  building,
  calendar,
  calendarPlus,
  camera,
  chatBubble,
  chatLines,
  check,
  checkCircle,
  clock,
  clockRotateRight,
  coins,
  copy,
  cutlery,
  editPencil,
  expand,
  eye,
  eyeClosed,
  flash,
  flashOff,
  globe,
  group,
  halfMoon,
  hashtag,
  helpCircle,
  homeSimpleDoor,
  hourglass,
  infinite,
  infoCircle,
  journalPage,
  key,
  label,
  link,
  list,
  lock,
  logIn,
  mail,
  mailSolid,
  mapPin,
  mediaImage,
  microphone,
  microphoneMute,
  minus,
  moreHoriz,
  navArrowDown,
  navArrowLeft,
  navArrowRight,
  navArrowUp,
  notes,
  oneFingerSelectHandGesture,
  page,
  percentage,
  pharmacyCrossCircle,
  phone,
  phoneSolid,
  plus,
  presentation,
  quote,
  refreshDouble,
  repeat,
  seaAndSun,
  search,
  sendDiagonalSolid,
  settings,
  shareIos,
  shieldAlert,
  shieldCheck,
  shop,
  smartphoneDevice,
  snowFlake,
  sofa,
  soundHigh,
  soundOff,
  suitcase,
  sunLight,
  table,
  taskList,
  text,
  train,
  translate,
  trash,
  user,
  userPlus,
  userSquare,
  voice,
  wallet,
  warningCircle,
  wifi,
  wifiOff,
  xmark,
  xmarkCircle,
  zoomIn,
};

export type IconName = keyof typeof icons;

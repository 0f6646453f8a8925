import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PasswordIcon } from 'phosphor-react-native/src/icons/Password';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import { ShoppingBagIcon } from 'phosphor-react-native/src/icons/ShoppingBag';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { ToolboxIcon } from 'phosphor-react-native/src/icons/Toolbox';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';

/** Each task type is also an icon name. */
export const ICONS = {
  add: PlusIcon,
  back: ArrowLeftIcon,
  bank: BankIcon,
  buy_deliver: ShoppingBagIcon,
  calendar: CalendarBlankIcon,
  check: CheckIcon,
  chevron: CaretRightIcon,
  clock: ClockIcon,
  close: XIcon,
  code: PasswordIcon,
  copy: CopyIcon,
  currentLocation: CrosshairIcon,
  delete: TrashIcon,
  delivery: PackageIcon,
  directions: NavigationArrowIcon,
  email: EnvelopeSimpleIcon,
  error: WarningCircleIcon,
  expand: CaretDownIcon,
  failure: XCircleIcon,
  gallery: ImageIcon,
  history: ClockCounterClockwiseIcon,
  home: HouseIcon,
  idCard: IdentificationCardIcon,
  info: InfoIcon,
  listen: SpeakerHighIcon,
  location: MapPinIcon,
  lock: LockSimpleIcon,
  message: ChatCircleTextIcon,
  notification: BellIcon,
  offline: WifiSlashIcon,
  pending: HourglassMediumIcon,
  phone: PhoneIcon,
  photo: CameraIcon,
  pickup_drop: ArrowsLeftRightIcon,
  privacy: ShieldCheckIcon,
  profile: UserIcon,
  queue: UsersThreeIcon,
  reversal: ArrowUUpLeftIcon,
  safety: ShieldWarningIcon,
  search: MagnifyingGlassIcon,
  signOut: SignOutIcon,
  skills: ToolboxIcon,
  stop: StopIcon,
  success: CheckCircleIcon,
  support: HeadsetIcon,
  tasks: ListChecksIcon,
  upi: AtIcon,
  upload: CloudArrowUpIcon,
  wallet: WalletIcon,
  warning: WarningIcon,
  withdrawal: ArrowUpRightIcon,
  zoomIn: MagnifyingGlassPlusIcon,
  zoomOut: MagnifyingGlassMinusIcon,
};

export type IconName = keyof typeof ICONS;

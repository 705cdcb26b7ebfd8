/**
 * Every screen but the two that the app opens on, by route name. Each is run when it is first opened. A browser fetches
 * them as one file, because Expo would load up front whatever two such files share.
 */
export default {
  BackgroundWork: () => require('./BackgroundWork'),

  SignIn: () => require('../screens/Account/SignInScreen'),
  Profile: () => require('../screens/Account/ProfileScreen'),
  EditProfile: () => require('../screens/Account/EditProfileScreen'),
  ChangePassword: () => require('../screens/Account/ChangePasswordScreen'),
  EmailAddress: () => require('../screens/Account/EmailAddressScreen'),
  ProveAndDelete: () => require('../screens/Account/ProveAndDeleteScreen'),
  NotificationSettings: () => require('../screens/Account/NotificationSettingsScreen'),

  Slots: () => require('../screens/Booking/SlotsScreen'),
  ConfirmSlot: () => require('../screens/Booking/ConfirmSlotScreen'),
  MyBookings: () => require('../screens/Booking/MyBookingsScreen'),
  Booking: () => require('../screens/Booking/BookingScreen'),

  Compose: () => require('../screens/Circle/ComposeScreen'),
  Post: () => require('../screens/Circle/PostScreen'),
  Groups: () => require('../screens/Circle/GroupsScreen'),
  NewGroup: () => require('../screens/Circle/NewGroupScreen'),
  Group: () => require('../screens/Circle/GroupScreen'),
  Blocked: () => require('../screens/Circle/BlockedScreen'),

  Course: () => require('../screens/Courses/CourseScreen'),
  Scorecard: () => require('../screens/Courses/ScorecardScreen'),
  HoleGuide: () => require('../screens/Courses/HoleGuideScreen'),
  Reviews: () => require('../screens/Courses/ReviewsScreen'),
  WriteReview: () => require('../screens/Courses/WriteReviewScreen'),
  AddCourse: () => require('../screens/Courses/AddCourseScreen'),
  AddTee: () => require('../screens/Courses/AddTeeScreen'),

  Handicap: () => require('../screens/Handicap/HandicapScreen'),
  RoundWorking: () => require('../screens/Handicap/RoundWorkingScreen'),
  TargetScore: () => require('../screens/Handicap/TargetScoreScreen'),
  PastRound: () => require('../screens/Handicap/PastRoundScreen'),
  ImportRounds: () => require('../screens/Handicap/ImportRoundsScreen'),
  Progress: () => require('../screens/Handicap/ProgressScreen'),

  NewsItem: () => require('../screens/News/NewsItemScreen'),
  Forum: () => require('../screens/News/ForumScreen'),
  Thread: () => require('../screens/News/ThreadScreen'),

  NewRound: () => require('../screens/Rounds/NewRoundScreen'),
  RoundHistory: () => require('../screens/Rounds/RoundHistoryScreen'),
  RoundSummary: () => require('../screens/Rounds/RoundSummaryScreen'),
  ShareRound: () => require('../screens/Rounds/ShareRoundScreen'),
  LiveRound: () => require('../screens/Rounds/LiveRoundScreen'),
  Compare: () => require('../screens/Rounds/CompareScreen'),
  Friends: () => require('../screens/Circle/FriendsScreen'),
  Inbox: () => require('../screens/Account/InboxScreen'),

  HoleEntry: () => require('../screens/Scoring/HoleEntryScreen'),
  FullCard: () => require('../screens/Scoring/FullCardScreen'),
  RoundPlayers: () => require('../screens/Scoring/RoundPlayersScreen'),
  RoundTee: () => require('../screens/Scoring/RoundTeeScreen'),
  Unsent: () => require('../screens/Scoring/UnsentScreen'),

  Book: () => require('../screens/Booking/BookScreen'),
  Circle: () => require('../screens/Circle/CircleScreen'),
  News: () => require('../screens/News/NewsScreen'),

  Tournaments: () => require('../screens/Tournaments/TournamentsScreen'),
  JoinTournament: () => require('../screens/Tournaments/JoinTournamentScreen'),
  NewTournament: () => require('../screens/Tournaments/NewTournamentScreen'),
  Tournament: () => require('../screens/Tournaments/TournamentScreen'),
  EditTournament: () => require('../screens/Tournaments/EditTournamentScreen'),
  Entrants: () => require('../screens/Tournaments/EntrantsScreen'),
  Entrant: () => require('../screens/Tournaments/EntrantScreen'),
  PlayerList: () => require('../screens/Tournaments/PlayerListScreen'),
  Flights: () => require('../screens/Tournaments/FlightsScreen'),
  EntrantPaperCard: () => require('../screens/Tournaments/EntrantPaperCardScreen'),
  Leaderboard: () => require('../screens/Tournaments/LeaderboardScreen'),
  BigScreen: () => require('../screens/Tournaments/ClubhouseScreen'),
  Corrections: () => require('../screens/Tournaments/CorrectionsScreen'),
  CheckCards: () => require('../screens/Tournaments/CheckCardsScreen'),
  Prizes: () => require('../screens/Tournaments/PrizesScreen'),
};

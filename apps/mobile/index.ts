import 'expo-router/entry';
// When the system wakes a closed app, no screen is loaded, so the background task is defined from here.
import './services/push/catchUp';

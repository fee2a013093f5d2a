import './services/core/validation';
import 'expo-router/entry';
// Only the web build loads it.
import './styles/page.css';
// When the system wakes a closed app, no screen is loaded, so the background task is defined from here.
import './services/push/catchUp';

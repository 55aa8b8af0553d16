/* The stylesheet's entry point. Class names are collected from the directories listed here. */

@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';
@import './styles/theme.css';
@import './styles/components.css';

@source './app';
@source './components';
@source './providers';

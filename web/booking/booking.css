@import '../shell/shell.css';

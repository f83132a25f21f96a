@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import '@fontsource-variable/archivo/index.css';
@import './tokens.css';
@import './controls.css';
@import './ionic.css';

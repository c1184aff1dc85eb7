import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import './page.css';

// Not in the style sheet, because the build cuts the font down only where a script imports it.
document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFont})`));

createRoot(document.getElementById('root')!).render(createElement(App));

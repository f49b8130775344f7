import { createRoot } from 'react-dom/client';
import './page.css';
import { Workbench } from './panel/Workbench';
import { PreviewApp } from './PreviewApp';

const MIN_WORKBENCH_WIDTH = 760;

// A phone has its fonts before the first frame, and keeps them offline.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.getElementById('root')).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? <Workbench /> : <PreviewApp />,
);

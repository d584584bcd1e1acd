import { bindPhotoFallback } from './photoFallback';

bindPhotoFallback();

import type { HebrewTranslation } from '../../translation';

export const photos: HebrewTranslation<'photos'> = {
  title: 'תמונות',
  sources: {
    camera: 'מצלמה',
    library: 'גלריה',
  },
  cameraDenied: 'למיזאן אין הרשאה למצלמה. אפשר לתת הרשאה בהגדרות הטלפון או לבחור תמונה מהגלריה.',
  openSettings: 'פתיחת ההגדרות',
  removePhoto: 'הסרת תמונה {{number}}',
  recovered: 'האפליקציה הופעלה מחדש בזמן הוספת תמונה. התמונה נשמרה.',
  attachRecovered: 'צירוף התמונה כאן',
  tile: {
    uploaded: 'תמונה {{number}}',
    local: 'תמונה {{number}}, ממתינה להעלאה',
    failed: 'תמונה {{number}}, לא הועלתה',
  },
  localHint: 'תמונות עם סמל שעון שמורות בטלפון הזה ויועלו אוטומטית.',
  failedTitle: 'תמונה {{number}} לא הועלתה',
  remove: 'הסרה',
  viewer: {
    position: '{{number}} מתוך {{total}}',
    previous: 'התמונה הקודמת',
    next: 'התמונה הבאה',
    zoomIn: 'הגדלה',
    zoomOut: 'הקטנה',
    loadFailed: 'טעינת התמונה נכשלה',
    loadFailedHint: 'להצגת תמונות שהועלו נדרש חיבור.',
  },
};

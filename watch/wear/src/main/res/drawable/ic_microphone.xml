<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#ffffff"
    android:pathData="M9,5 a3,3 0 0 1 6,0 v6 a3,3 0 0 1 -6,0 z" />
  <path
    android:pathData="M6,11 a6,6 0 0 0 12,0 M12,17 v4 M9,21 h6"
    android:strokeColor="#ffffff"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>

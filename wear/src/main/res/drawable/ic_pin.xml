<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,22c-4,-4 -8,-8 -8,-12a8,8 0 0,1 16,0c0,4 -4,8 -8,12zM9,10a3,3 0 1,0 6,0a3,3 0 1,0 -6,0"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>

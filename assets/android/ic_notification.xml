<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#ffffff"
    android:fillType="evenOdd"
    android:pathData="M6,3h12a4,4 0,0 1,4 4v10a4,4 0,0 1,-4 4h-12a4,4 0,0 1,-4 -4v-10a4,4 0,0 1,4 -4zM6,9a2,2 0,0 0,-2 2v6a2,2 0,0 0,2 2h12a2,2 0,0 0,2 -2v-6a2,2 0,0 0,-2 -2zM8.75,5.25a0.75,0.75 0,0 0,0 1.5h6.5a0.75,0.75 0,0 0,0 -1.5z" />
  <path
    android:pathData="M7,16l1.4,-4l2.2,4l1.4,-4M13.6,15.8c1.2,0 0.9,-1.8 1.7,-1.8s0.5,1.8 1.9,1.6"
    android:strokeColor="#ffffff"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="1.4" />
</vector>

<!-- The hard hat of assets/icon/mark.svg. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10,10 V5 a1,1 0 0 1 1,-1 h2 a1,1 0 0 1 1,1 v5 M14,6 a6,6 0 0 1 6,6 v3 M4,15 v-3 a6,6 0 0 1 6,-6 M3,15 h18 a1,1 0 0 1 1,1 v2 a1,1 0 0 1 -1,1 H3 a1,1 0 0 1 -1,-1 v-2 a1,1 0 0 1 1,-1 z"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>

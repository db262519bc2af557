<!-- assets/icon/mark.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group
        android:translateX="34"
        android:translateY="34">
        <path
            android:pathData="M14,0 h20 a14,14 0 0 1 14,14 v20 a14,14 0 0 1 -14,14 H3 a3,3 0 0 1 -3,-3 V14 A14,14 0 0 1 14,0 z"
            android:strokeColor="@color/icon_stroke"
            android:strokeWidth="2.7" />
        <group
            android:scaleX="1.35"
            android:scaleY="1.35"
            android:translateX="7.8"
            android:translateY="8.2">
            <path
                android:pathData="M10,10 V5 a1,1 0 0 1 1,-1 h2 a1,1 0 0 1 1,1 v5 M14,6 a6,6 0 0 1 6,6 v3 M4,15 v-3 a6,6 0 0 1 6,-6 M3,15 h18 a1,1 0 0 1 1,1 v2 a1,1 0 0 1 -1,1 H3 a1,1 0 0 1 -1,-1 v-2 a1,1 0 0 1 1,-1 z"
                android:strokeColor="@color/icon_stroke"
                android:strokeLineCap="round"
                android:strokeLineJoin="round"
                android:strokeWidth="2" />
        </group>
    </group>
</vector>

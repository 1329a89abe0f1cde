<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:pathData="M3,12 l6,14 l7,-13 l6,13 l5,-14"
        android:strokeColor="#19B5F2"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.2" />
    <path
        android:fillColor="#2FCB6E"
        android:pathData="M25.6,5.4 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0" />
</vector>

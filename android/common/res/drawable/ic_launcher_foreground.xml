<!-- The inset keeps the logo inside the safe zone of every launcher mask. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_logo"
    android:inset="30%" />

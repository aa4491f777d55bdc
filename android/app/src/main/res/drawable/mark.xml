<!-- The mark of assets/icon.svg, on an adaptive icon's canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#111111"
        android:pathData="M48 25h12v7h16v12h-5l-4-5H41l-4 5h-5V32h16z M48 83h12v-7h16V64h-5l-4 5H41l-4-5h-5v12h16z M46 42.5 66 54 46 65.5z" />
</vector>

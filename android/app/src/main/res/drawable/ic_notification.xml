<!-- The mark of assets/icon.svg. Android keeps only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="-22"
        android:translateY="-22">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 25h12v7h16v12h-5l-4-5H41l-4 5h-5V32h16z M48 83h12v-7h16V64h-5l-4 5H41l-4-5h-5v12h16z M46 42.5 66 54 46 65.5z" />
    </group>
</vector>

<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@color/yellow"
        android:gravity="center" />
    <item
        android:width="180dp"
        android:height="180dp"
        android:drawable="@drawable/mark"
        android:gravity="center" />
</layer-list>

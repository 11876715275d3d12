<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4 3.5A1.5 1.5 0 0 1 5.5 2H22l-3.2 5H9v3h8.5l-3.2 5H9v4.2L4 22z" />
</vector>

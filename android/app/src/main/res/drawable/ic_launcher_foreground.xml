<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#1E2B4F"
            android:pathData="M4 3.5A1.5 1.5 0 0 1 5.5 2H22l-3.2 5H9v3h8.5l-3.2 5H9v4.2L4 22z" />
    </group>
</vector>
